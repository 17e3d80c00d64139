import { createContext, useContext } from 'react';

/**
 * A file that `FormData.append` accepts.
 * @typedef {{uri: string, name: string, type: string, size: number}} PickedFile
 */

/**
 * The phone's capabilities, handed in by the entry point. Cancelling a picker or a share sheet
 * is not an error.
 *
 * @typedef {object} Adapters
 * @property {{load(): Promise<?string>, save(value: string): Promise<void>, clear(): Promise<void>}} secureStorage
 * @property {{subscribe(listener: (isOnline: boolean) => void): () => void}} network
 * @property {{openSettings(page?: 'nfc'): Promise<void>, restartInLanguage(language: 'en'|'ar'): void}} device
 * @property {{copyText(text: string): void}} clipboard
 * @property {object} share
 * @property {(content: {title: string, message: string}) => Promise<void>} share.shareText
 *   `message` includes the URL.
 * @property {(file: {url: string, headers: object, fileName: string, mimeType: string}) => Promise<void>} share.shareDownload
 *   Downloads to a file and shares it. Rejects with an error whose `status` is the HTTP status.
 * @property {{pickFiles(options: {kind: 'csv'|'attachment', allowMultiple?: boolean}): Promise<PickedFile[]>}} documentPicker
 * @property {{pickImage(): Promise<?PickedFile>}} imagePicker
 * @property {object} contacts
 * @property {() => Promise<boolean>} contacts.requestPermission
 * @property {() => Promise<{id: string, name: string, emails: string[], phones: string[]}[]>} contacts.listContacts
 * @property {object} alerts
 * @property {() => Promise<boolean>} alerts.requestPermission
 * @property {(alert: {id: string, title: string, body: string, data: Object<string, string>}) => Promise<void>} alerts.showAlert
 * @property {(listener: (data: Object<string, string>) => void) => () => void} alerts.subscribeToPresses
 * @property {import('react').ComponentType<{value: string, minimumDate?: string, maximumDate?: string, onSelect(date: string): void, onCancel(): void}>} DatePickerDialog
 *   Shown while mounted. Dates are "YYYY-MM-DD".
 * @property {import('react').ComponentType<{url: string, returnUrl?: string, onReturn?(): void, onLoad?(): void, onError?(): void}>} WebPage
 *   Fills its parent. Navigation to a URL that starts with `returnUrl` calls `onReturn` instead.
 * @property {import('../adapters/cardEntry').CardEntry} cardEntry
 * @property {import('../adapters/cardCamera').CardCamera} cardCamera
 */

export const AdaptersContext = createContext(null);

/** @returns {Adapters} */
export function useAdapters() {
  return useContext(AdaptersContext);
}
