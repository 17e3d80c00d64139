import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import {
  useCacheLink,
  useCreateLinkPreview,
  useLink,
  useUpdateLink,
} from '../../api/links';
import { SetupBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TotalFooter } from '../../components/Documents/TotalFooter';
import { useInitialValues } from '../../components/Documents/useInitialValues';
import { validateWithToast } from '../../components/Documents/validateWithToast';
import { ScreenHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen, ScreenBody } from '../../components/Screen';
import { QueryFallbackScreen } from '../../components/StateViews';
import { showErrorToast, showToast } from '../../components/Toast';
import {
  DeleteDraftButton,
  DraftBanner,
  useCreateDocument,
  useOpenedDraft,
} from '../../drafts';
import { useApiForm } from '../../hooks/useApiForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePayableActions } from '../../hooks/usePayableActions';
import { LinkFields } from './LinkFields';
import {
  buildDuplicateValues,
  buildEmptyLink,
  linkSchema,
  pickLinkFields,
  pickLinkValues,
} from './linkForm';

function PreviewButton({ form }) {
  const { t } = useTranslation('links');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const createPreview = useCreateLinkPreview();

  async function openPreview() {
    if (await validateWithToast(form)) {
      createPreview.mutate(pickLinkFields(form.values), {
        onSuccess: ({ url }) => navigation.navigate('PagePreview', { url }),
        onError: showErrorToast,
      });
    }
  }

  return (
    <IconButton
      icon="eye-outline"
      label={t('preview.action')}
      disabled={!isOnline || createPreview.isPending}
      onPress={openPreview}
    />
  );
}

/** Edits the saved link `linkId` or the draft `draftId`; with neither it creates a link. */
function LinkForm({ title, initialValues, linkId, draftId }) {
  const { t } = useTranslation('links');
  const navigation = useNavigation();
  const { canTakePayments } = useAccount();
  const isOnline = useIsOnline();
  const createDocument = useCreateDocument('link', draftId);
  const updateLink = useUpdateLink(linkId);
  const cacheLink = useCacheLink();

  const { sharePayable } = usePayableActions();
  const form = useApiForm({
    initialValues,
    validationSchema: linkSchema,
    onSubmit: linkId ? saveChanges : createAndShare,
  });
  const allowLeaving = useDiscardGuard(form.dirty);

  function leaveEditor() {
    allowLeaving();
    navigation.goBack();
  }

  async function saveChanges(values) {
    await updateLink.mutateAsync(pickLinkFields(values));
    showToast(t('editor.updated'));
    leaveEditor();
  }

  async function createAndShare(values) {
    const body = pickLinkValues(values);
    const link = await createDocument({
      body,
      title: body.title || body.items[0].name,
    });
    allowLeaving();
    if (link) {
      cacheLink(link);
      navigation.replace('LinkDetail', { id: link.id });
      sharePayable(link);
    } else {
      navigation.popTo('Home', { screen: 'Links' });
    }
  }

  const createProps = isOnline
    ? { title: t('editor.saveAndShare'), icon: 'share-variant-outline' }
    : { title: t('editor.saveDraft'), icon: 'cloud-upload-outline' };

  return (
    <Screen>
      <ScreenHeader title={title} action={<PreviewButton form={form} />} />
      <ScreenBody>
        <SetupBanner />
        <DraftBanner draftId={draftId} />
        <OfflineNotice message={linkId ? undefined : t('editor.offline')} />
        <LinkFields form={form} isNew={!linkId} />
        {draftId && (
          <DeleteDraftButton draftId={draftId} onDeleted={leaveEditor} />
        )}
      </ScreenBody>
      <TotalFooter values={form.values}>
        <Button
          {...(linkId ? { title: t('editor.saveChanges') } : createProps)}
          disabled={!canTakePayments || (Boolean(linkId) && !isOnline)}
          isLoading={form.isSubmitting}
          onPress={() => {
            form.submitForm();
            validateWithToast(form);
          }}
        />
      </TotalFooter>
    </Screen>
  );
}

export function LinkEditorScreen({ route }) {
  const { id, duplicateOfId, draftId } = route.params ?? {};
  const { t } = useTranslation('links');
  const account = useAccount();
  const draft = useOpenedDraft(draftId);
  const sourceId = id ?? duplicateOfId;
  const sourceQuery = useLink(sourceId, { enabled: Boolean(sourceId) });
  const title = t(id || draft ? 'editor.editTitle' : 'editor.newTitle');

  const initialValues = useInitialValues(sourceQuery, link => {
    if (!link) {
      return draft ? pickLinkValues(draft.body) : buildEmptyLink(account);
    }
    return id ? pickLinkValues(link) : buildDuplicateValues(link);
  });

  return initialValues ? (
    <LinkForm
      title={title}
      initialValues={initialValues}
      linkId={id}
      draftId={draft?.id}
    />
  ) : (
    <QueryFallbackScreen title={title} query={sourceQuery} />
  );
}
