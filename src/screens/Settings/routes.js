import { useEmailLanguageSync } from '../../api/merchant';
import { BrandingScreen } from './BrandingScreen';
import { BusinessProfileScreen } from './BusinessProfileScreen';
import { DefaultTaxScreen } from './DefaultTaxScreen';
import { DeleteBusinessScreen } from './DeleteBusinessScreen';
import { FeesScreen } from './FeesScreen';
import { RemindersScreen } from './RemindersScreen';

export const screens = {
  Branding: BrandingScreen,
  BusinessProfile: BusinessProfileScreen,
  DefaultTax: DefaultTaxScreen,
  DeleteBusiness: DeleteBusinessScreen,
  Fees: FeesScreen,
  Reminders: RemindersScreen,
};

export function BackgroundTask() {
  useEmailLanguageSync();
  return null;
}
