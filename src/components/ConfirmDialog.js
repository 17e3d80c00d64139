import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './Icon';

const ConfirmContext = createContext(null);

function ConfirmDialog({ request, onAnswer }) {
  const { t } = useTranslation();
  const { icon = 'help', isDestructive = false } = request;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onAnswer(false)}
    >
      <View style={styles.backdrop}>
        <View role="alertdialog" style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.summary}
          >
            <IconTile
              name={icon}
              size={64}
              isRound
              tone={isDestructive ? 'error' : 'gold'}
            />
            <AppText role="heading" variant="title" isCentered>
              {request.title}
            </AppText>
            <AppText color={colors.textSecondary} isCentered>
              {request.message}
            </AppText>
          </ScrollView>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            title={request.confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="secondary"
            title={request.cancelLabel ?? t('actions.cancel')}
            onPress={() => onAnswer(false)}
          />
        </View>
      </View>
    </Modal>
  );
}

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);
  const confirm = useCallback(
    options => new Promise(resolve => setRequest({ ...options, resolve })),
    [],
  );

  function handleAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog request={request} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

/** @returns {(request: {title: string, message: string, confirmLabel: string, cancelLabel?: string, icon?: string, isDestructive?: boolean}) => Promise<boolean>} */
export function useConfirm() {
  return useContext(ConfirmContext);
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    padding: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '100%',
    padding: 20,
    gap: spacing.smallGap,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  summary: { alignItems: 'center', gap: 10, paddingVertical: spacing.smallGap },
});
