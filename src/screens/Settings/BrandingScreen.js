import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../api/account';
import { useReplaceLogo } from '../../api/merchant';
import { SectionLabel } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmDialog';
import { FormField } from '../../components/TextField';
import { Icon } from '../../components/Icon';
import { LogoField } from '../../components/LogoField';
import { getErrorMessage, showToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { BRAND_COLOR_PRESETS } from '../../constants/colors';
import { radii, sizes, spacing } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { chooseTextColor, parseColor } from './brandColors';
import { CheckoutPreview } from './CheckoutPreview';
import { MerchantFormScreen, useMerchantForm } from './MerchantForm';

function ColorSwatches({ value, onChange }) {
  const { t } = useTranslation('settings');
  return (
    <Card role="radiogroup" style={styles.swatches}>
      {Object.entries(BRAND_COLOR_PRESETS).map(([name, color]) => (
        <View key={name} style={styles.cell}>
          <Touchable
            role="radio"
            label={t(`branding.colors.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.swatch, { backgroundColor: color }]}
          >
            {color === value && (
              <Icon name="check" size={22} color={chooseTextColor(color)} />
            )}
          </Touchable>
        </View>
      ))}
    </Card>
  );
}

/** The logo is stored as soon as it is picked; the colour waits for Save. */
function StoredLogoField({ imageUrl }) {
  const { t } = useTranslation('settings');
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const replaceLogo = useReplaceLogo();

  async function changeLogo(file) {
    const isConfirmed =
      file !== null ||
      (await confirm({
        icon: 'trash-can-outline',
        title: t('logo.removeTitle'),
        message: t('logo.removeMessage'),
        confirmLabel: t('actions.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      replaceLogo.mutate(file, {
        onSuccess: () => showToast(t(file ? 'logo.saved' : 'logo.removed')),
      });
    }
  }

  return (
    <LogoField
      imageUrl={imageUrl}
      onChange={changeLogo}
      error={replaceLogo.error && getErrorMessage(replaceLogo.error)}
      isBusy={replaceLogo.isPending}
      disabled={!isOnline}
    />
  );
}

export function BrandingScreen() {
  const { t } = useTranslation('settings');
  const { merchant } = useAccount();
  const form = useMerchantForm({
    initialValues: { brandColor: merchant.brandColor },
    validate: values =>
      parseColor(values.brandColor)
        ? {}
        : { brandColor: t('branding.invalidColor') },
    buildChanges: values => ({ brandColor: parseColor(values.brandColor) }),
  });
  const brandColor = parseColor(form.values.brandColor);

  return (
    <MerchantFormScreen title={t('branding.title')} form={form}>
      <SectionLabel>{t('branding.preview')}</SectionLabel>
      <CheckoutPreview
        merchant={merchant}
        brandColor={brandColor ?? merchant.brandColor}
      />
      <ColorSwatches
        value={brandColor}
        onChange={color => form.setFieldValue('brandColor', color)}
      />
      <StoredLogoField imageUrl={merchant.logoUrl} />
      <FormField
        form={form}
        name="brandColor"
        label={t('branding.colorCode')}
        icon="palette-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        isLeftToRight
      />
    </MerchantFormScreen>
  );
}

const styles = StyleSheet.create({
  swatches: {
    padding: spacing.gap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
  },
  cell: { width: '16.66%', alignItems: 'center' },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
