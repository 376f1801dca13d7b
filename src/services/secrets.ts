import { scatter } from '@/utils/numbers';

import type { SecretName, Vault } from './device/types';

const NAMES: SecretName[] = ['dataKey', 'modelKey'];

/** Tells keys apart, and is far too short to give one away. It is empty for no key. */
export function keyIdOf(key: string): string {
  return key && (scatter(key) * 2 ** 32).toString(36);
}

/** Holds the keys outside Redux, so that no state dump, row or log can carry them. */
export class Secrets {
  private readonly values = new Map<SecretName, string>();

  constructor(private readonly vault: Vault) {}

  get description(): string {
    return this.vault.description;
  }

  async load(): Promise<void> {
    // A vault that will not open leaves the key as it was, unset at first.
    await Promise.allSettled(
      NAMES.map(async (name) => this.values.set(name, (await this.vault.read(name)) ?? '')),
    );
  }

  get(name: SecretName): string {
    return this.values.get(name) ?? '';
  }

  async set(name: SecretName, value: string): Promise<void> {
    await this.vault.write(name, value);
    this.values.set(name, value);
  }
}
