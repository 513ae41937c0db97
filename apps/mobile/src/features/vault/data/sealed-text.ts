import type { TextCodec } from '@entitybook/core/vault';
import { sealTextWith, unsealTextWith } from '../domain/document-cipher';
import { openVault } from './held-key';

export const sealText: TextCodec = async (text, rowId) =>
  sealTextWith(openVault().key, text, rowId);

export const unsealText: TextCodec = async (value, rowId) =>
  unsealTextWith(openVault().key, value, rowId);
