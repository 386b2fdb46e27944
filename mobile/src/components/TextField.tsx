import { use, useEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { KeepInViewContext } from '@/components/FormScrollView';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme/makeStyles';
import { radius, spacing, TOUCH_SIZE } from '@/theme/metrics';
import { inputTypography, MAX_TEXT_SCALE, typography } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

const looks = {
  boxed: { label: { variant: 'label', tone: 'main' }, input: inputTypography.regular },
  underlined: { label: { variant: 'overline', tone: 'third' }, input: inputTypography.large },
  figure: { label: { variant: 'overline', tone: 'third' }, input: inputTypography.figure },
} as const;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a field that a heading already names. Screen readers still get the label. */
  hideLabel?: boolean;
  variant?: keyof typeof looks;
  hint?: string;
  error?: string | null;
  /** The unit of what is typed. */
  suffix?: string;
  /** For fields that share a row. */
  grow?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  variant = 'boxed',
  hint,
  error,
  suffix,
  grow,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const keepInView = use(KeepInViewContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (!isFocused || !keepInView) return;
    keepInView(fieldRef.current);
    return () => keepInView(null);
  }, [isFocused, keepInView]);

  function followGrowth() {
    if (isFocused) keepInView?.(fieldRef.current);
  }

  return (
    <View ref={fieldRef} onLayout={followGrowth} style={[styles.field, grow && styles.grow]}>
      {!hideLabel && <Text {...looks[variant].label}>{label}</Text>}
      <View
        style={[
          styles.frame,
          styles[variant],
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.text.third}
          cursorColor={colors.action}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            looks[variant].input,
            variant === 'boxed' && styles.inset,
            inputProps.multiline && styles.multiline,
          ]}
          {...inputProps}
        />
        {suffix ? (
          <Text tone="third" numberOfLines={1} style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="third">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  grow: { flex: 1 },
  suffix: { maxWidth: '50%', paddingRight: spacing.md },
  frame: { flexDirection: 'row', alignItems: 'center', borderColor: colors.border },
  boxed: { borderWidth: 1, borderRadius: radius.control, backgroundColor: colors.card },
  underlined: { borderBottomWidth: 2, marginTop: -spacing.xs },
  figure: { borderBottomWidth: 2 },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.text.bad },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 0,
    color: colors.text.main,
  },
  inset: { paddingHorizontal: spacing.md },
  // A long text scrolls inside the field, so that the caret never sinks under the keyboard.
  multiline: {
    ...typography.body,
    minHeight: 92,
    maxHeight: 156,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
