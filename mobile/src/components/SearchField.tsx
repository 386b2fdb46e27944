import { TextInput, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { makeStyles } from '@/theme/makeStyles';
import { radius, spacing, TOUCH_SIZE } from '@/theme/metrics';
import { inputTypography, MAX_TEXT_SCALE } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

const MAX_QUERY_LENGTH = 200;

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, placeholder, value, onChangeText, autoFocus }: Props) {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View style={styles.frame}>
      <Icon name="search" tone="third" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={colors.text.third}
        cursorColor={colors.action}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="x" label="Clear search" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: {
    ...inputTypography.regular,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    color: colors.text.main,
  },
}));
