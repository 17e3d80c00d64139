export { DeleteDraftButton } from './DeleteDraftButton';
export { DraftBanner } from './DraftBanner';
export { deleteUserDrafts } from './draftStorage';
export { useCreateDocument } from './useCreateDocument';
export { useDeleteDraft, useDrafts } from './useDrafts';
export { useDraftSync } from './useDraftSync';
export { useOpenedDraft } from './useOpenedDraft';
