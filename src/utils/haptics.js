import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  key: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
};

/** @param {keyof FEEDBACK_TYPES} event */
export function playHaptic(event) {
  trigger(FEEDBACK_TYPES[event]);
}
