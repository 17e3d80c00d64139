import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { OnboardingHeader } from '../../../src/screens/Onboarding/OnboardingHeader';
import { renderWithProviders } from '../../support/renderWithProviders';

test.each([
  [false, 1],
  [true, 0],
])(
  'with keyboard visibility %s the header has %i titles',
  (isVisible, titleCount) => {
    useKeyboardState.mockImplementation(selectState =>
      selectState({ isVisible }),
    );

    renderWithProviders(() => <OnboardingHeader step="business" />);

    expect(screen.queryAllByText('Tell us about your business')).toHaveLength(
      titleCount,
    );
  },
);
