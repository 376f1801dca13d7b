export type SecretName = 'dataKey' | 'modelKey';

export interface Vault {
  /** Where secrets are kept, in the words that Settings shows. */
  description: string;
  read(name: SecretName): Promise<string | null>;
  /** An empty value removes the secret. */
  write(name: SecretName, value: string): Promise<void>;
}

/** `noChannel`: not granted, and Android may never have asked, as the alerts' channel could not be created. */
export type AlertPermission = 'granted' | 'denied' | 'noChannel' | 'unavailable';

export interface Notifier {
  /** Asks only if it has not been granted already. */
  requestPermission(): Promise<AlertPermission>;
  notify(title: string, body: string, itemId: string): Promise<void>;
  /** Reports each tapped alert's item once, starting with one that launched the app. Returns a way to stop. */
  receiveTaps(onTap: (itemId: string) => void): () => void;
  /** Absent where the app cannot open them. */
  openSettings?: () => void;
}

export interface Sharing {
  /** Resolves to false where there is no share sheet. */
  send(text: string): Promise<boolean>;
  /** Reports each text shared to the app once, starting with one that launched it. Returns a way to stop. */
  receive(onText: (text: string) => void): () => void;
}

export interface BackgroundWork {
  /** Must be called as the bundle loads: the system may start the app with no screen. */
  define(work: () => Promise<void>): void;
  setEnabled(enabled: boolean): Promise<void>;
}
