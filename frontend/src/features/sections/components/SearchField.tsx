import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useI18n } from '@/i18n/use-i18n';
import { usePalette } from '@/theme/theme.context';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';

const MAX_QUERY_LENGTH = 100;

export function SearchField({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}): ReactElement {
  const palette = usePalette();
  const { sections } = useI18n().messages;
  const [isFocused, setFocused] = useState(false);

  return (
    <Card style={[styles.field, isFocused && { borderColor: palette.accent }]}>
      <Icon name="search" color={palette.secondaryText} />
      <AppTextInput
        role="searchbox"
        label={sections.search}
        placeholder={sections.search}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label={sections.clearSearch}
          color={palette.secondaryText}
          onPress={() => onChange('')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingLeft: SPACING.medium,
    borderRadius: RADII.input,
  },
  input: { flexShrink: 1, width: '100%', minHeight: MIN_TOUCH_SIZE },
});
