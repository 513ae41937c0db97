export async function blobKeysOf(server, ownerId) {
  const keys = [];
  for await (const { key } of server.services.blobs.list(ownerId)) keys.push(key);
  return keys;
}
