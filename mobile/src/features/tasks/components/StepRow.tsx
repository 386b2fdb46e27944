import type { Step } from '@vanround/domain';
import BouncyCheckbox from 'react-native-bouncy-checkbox';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles } from '@/theme/makeStyles';
import { CARD_PADDING, spacing, TOUCH_SIZE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

const BOX_SIZE = 24;
const BOX_RADIUS = 8;

interface Props {
  step: Step;
  isMissing: boolean;
  readOnly: boolean;
  onToggle: () => Promise<unknown>;
}

export function StepRow({ step, isMissing, readOnly, onToggle }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const format = useFormat();
  const toggle = useAction(onToggle);

  const texts = (
    <>
      <Text tone={step.done ? 'second' : 'main'} style={styles.label}>
        {step.label}
      </Text>
      {step.doneAt ? (
        <Text variant="caption" tone="third">
          {format.time(step.doneAt)}
        </Text>
      ) : null}
      {step.required && !step.done && !readOnly && (
        <Badge
          label="Required"
          tone={isMissing ? 'bad' : 'waiting'}
          icon={isMissing ? 'triangle-alert' : undefined}
        />
      )}
    </>
  );

  return (
    <BouncyCheckbox
      role="checkbox"
      aria-label={step.label}
      aria-checked={step.done}
      accessibilityHint={step.required ? 'Required' : undefined}
      // The library's own Pressable leaves a read-only row undimmed, so that it stays legible.
      TouchableComponent={readOnly ? undefined : Touchable}
      disabled={readOnly}
      useBuiltInState={false}
      isChecked={step.done}
      onPress={() => toggle.run()}
      // The library always listens for a long press, which would otherwise swallow a slow tap.
      onLongPress={() => toggle.run()}
      size={BOX_SIZE}
      fillColor={colors.success}
      iconComponent={step.done && <Icon name="check" tone="onAction" size={16} />}
      textComponent={texts}
      style={styles.row}
      iconStyle={styles.box}
      innerIconStyle={[styles.box, !step.done && styles.unticked, isMissing && styles.missing]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: TOUCH_SIZE,
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.md,
  },
  box: { borderRadius: BOX_RADIUS },
  unticked: { borderWidth: 2, borderColor: colors.borderStrong },
  missing: { borderColor: colors.text.bad },
  label: { flex: 1 },
}));
