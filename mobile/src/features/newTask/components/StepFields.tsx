import { memo } from 'react';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { SectionHeading } from '@/components/SectionHeading';
import { TextField } from '@/components/TextField';
import { countOf } from '@/utils/countOf';

import type { StepEdit, TypedStep, TypedSteps } from '../typedSteps';

interface Props {
  steps: TypedSteps;
  onEdit: (edit: StepEdit) => void;
}

export function StepFields({ steps: { list, error }, onEdit }: Props) {
  return (
    <>
      <SectionHeading
        icon="list-checks"
        title="Checklist"
        detail={list.length > 0 ? countOf(list.length, 'step') : 'Optional'}
      />
      {list.map((step, index) => (
        <StepField
          key={step.key}
          step={step}
          number={index + 1}
          isLast={index === list.length - 1}
          onEdit={onEdit}
        />
      ))}
      <FieldError message={error} />
      <Button
        label="Add step"
        icon="plus"
        variant="dashed"
        onPress={() => onEdit({ kind: 'add' })}
      />
    </>
  );
}

interface StepFieldProps extends Pick<Props, 'onEdit'> {
  step: TypedStep;
  number: number;
  isLast: boolean;
}

const StepField = memo(function StepField({ step, number, isLast, onEdit }: StepFieldProps) {
  const returnAddsStep = isLast && step.label.trim() !== '';

  return (
    <TextField
      label={`Step ${number}`}
      value={step.label}
      error={step.error}
      onChangeText={(label) => onEdit({ kind: 'reword', key: step.key, label })}
      autoFocus={step.label === ''}
      submitBehavior={returnAddsStep ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={returnAddsStep ? () => onEdit({ kind: 'add' }) : undefined}
      trailing={
        <IconButton
          icon="x"
          label={`Remove step ${number}`}
          onPress={() => onEdit({ kind: 'remove', key: step.key })}
        />
      }
    />
  );
});
