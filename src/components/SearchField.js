import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors } from '../constants/colors';
import { MAX_FONT_SCALE, fonts } from '../constants/fonts';
import { isRtl, radii, sizes, spacing } from '../constants/layout';
import { MAX_NAME_LENGTH } from '../constants/limits';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The search box of a dark header. */
export function SearchField({ value, onChangeText, placeholder, autoFocus }) {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <Icon name="magnify" color={colors.goldOnDark} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_NAME_LENGTH}
        placeholder={placeholder}
        placeholderTextColor={colors.textOnDark}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <Touchable
          label={t('actions.clear')}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" color={colors.textOnDark} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingStart: spacing.gutter,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderOnDark,
    backgroundColor: colors.surfaceOnDark,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smallGap,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    color: colors.white,
    fontFamily: fonts.regular,
    fontSize: 15,
    textAlign: isRtl ? 'right' : 'left',
  },
  clearButton: { padding: spacing.gap },
});
