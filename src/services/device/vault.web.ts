import type { Vault } from './types';

export const vault: Vault = {
  description: "Keys are kept in this browser's storage, which is not encrypted.",
  read: async (name) => localStorage.getItem(`secret/${name}`),
  write: async (name, value) =>
    value ? localStorage.setItem(`secret/${name}`, value) : localStorage.removeItem(`secret/${name}`),
};
