import { device } from './device';
import { zips } from './zips';

export { safeFileName } from './file-name';
export { pickFile, pickZip, type PickedZip } from './pick';
export type { NamedFile, TypedFile, ZipWriter } from './types';

/** Opens the share sheet on a phone, and downloads on the web. */
export const saveFile = device.save;

/** Hands the file to the system's viewer. */
export const viewFile = device.view;

/** Removes every copy made for picking, viewing or sharing. Runs at launch and at sign-out. */
export const clearTemporaryFiles = device.clearTemporary;

export const createZip = zips.create;
