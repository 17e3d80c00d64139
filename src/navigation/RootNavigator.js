import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { AccountContext, useMe } from '../api/account';
import { useCurrencies } from '../api/currencies';
import { removeBusinessData } from '../api/queryCache';
import { LaunchView } from '../components/LaunchView';
import { Screen } from '../components/Screen';
import { QueryFallback } from '../components/StateViews';
import { colors } from '../constants/colors';
import { isRtl } from '../constants/layout';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { VerifyCodeScreen } from '../screens/Auth/VerifyCodeScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { HomeTabs } from './HomeTabs';
import { memberScreens } from './memberScreens';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

function ScreenStack({ screens }) {
  return (
    <NavigationContainer theme={THEME} direction={isRtl ? 'rtl' : 'ltr'}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(screens).map(([name, screen]) => (
            <Stack.Screen
              key={name}
              name={name}
              {...(screen.component ? screen : { component: screen })}
            />
          ))}
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

function SignedInNavigator() {
  const meQuery = useMe();
  const currenciesQuery = useCurrencies({ refetchOnMount: true });
  const queryClient = useQueryClient();
  const isWithoutBusiness = meQuery.data?.member === null;

  useEffect(() => {
    if (isWithoutBusiness) {
      removeBusinessData(queryClient);
    }
  }, [isWithoutBusiness, queryClient]);

  const emptyQuery = [meQuery, currenciesQuery].find(query => !query.data);
  if (emptyQuery) {
    return (
      <Screen>
        <QueryFallback query={emptyQuery} skeleton={<LaunchView />} />
      </Screen>
    );
  }

  const { member } = meQuery.data;
  const screens = member
    ? { Home: HomeTabs, ...memberScreens }
    : { Onboarding: OnboardingScreen };
  return (
    <AccountContext value={meQuery.data}>
      <ScreenStack key={member?.id} screens={screens} />
    </AccountContext>
  );
}

export function RootNavigator({ isSignedIn }) {
  return isSignedIn ? (
    <SignedInNavigator />
  ) : (
    <ScreenStack
      screens={{ SignIn: SignInScreen, VerifyCode: VerifyCodeScreen }}
    />
  );
}
