import { Asset } from 'expo-asset';

export async function readAsset(module: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(module).uri);
  if (!response.ok) throw new Error(`The font could not be loaded (${response.status})`);
  return new Uint8Array(await response.arrayBuffer());
}
