import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';

import { AccountContext } from '../../src/api/account';
import { ConfirmProvider } from '../../src/components/ConfirmDialog';
import { AdaptersContext } from '../../src/hooks/useAdapters';

const Stack = createNativeStackNavigator();

const CURRENCIES = Object.entries({
  AED: 2,
  EUR: 2,
  JPY: 0,
  KWD: 3,
  SAR: 2,
  USD: 2,
}).map(([code, exponent]) => ({
  code,
  exponent,
  name: code,
  label: code,
  maxAmountMinor: 99999999999,
}));

export const OWNER_ACCOUNT = {
  userId: 'user-1',
  email: 'owner@example.com',
  member: {
    id: 'member-1',
    role: 'owner',
    displayName: 'Hind',
    allStores: true,
    storeIds: [],
  },
  merchant: {
    id: 'merchant-1',
    name: 'Bloom & Bay',
    country: 'AE',
    settlementCurrency: 'AED',
    defaultTaxPct: '5',
    processorStatus: 'enabled',
    utcOffsetMinutes: 240,
  },
  stores: [{ id: 'store-1', name: 'Jumeirah' }],
  permissions: [
    'invoices',
    'refunds',
    'manage_customers',
    'team',
    'business_settings',
    'payouts',
    'ownership',
  ],
};

/** Renders `Component` as a signed-in screen whose route has `params`. `cachedQueries` holds `[queryKey, data]` pairs. */
export function renderWithProviders(
  Component,
  { account = OWNER_ACCOUNT, adapters = {}, params, cachedQueries = [] } = {},
) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  });
  queryClient.setQueryData(['currencies'], CURRENCIES);
  cachedQueries.forEach(([queryKey, data]) =>
    queryClient.setQueryData(queryKey, data),
  );
  return render(
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <AccountContext value={account}>
          <ConfirmProvider>
            <NavigationContainer>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen
                  name="Test"
                  component={Component}
                  initialParams={params}
                />
              </Stack.Navigator>
            </NavigationContainer>
          </ConfirmProvider>
        </AccountContext>
      </QueryClientProvider>
    </AdaptersContext>,
  );
}
