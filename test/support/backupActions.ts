/** Creates a backup through `stores` and returns the text of its file. */
export async function createBackupText({ services, stores }) {
  await stores.dataStore.createBackup();
  return services.files.cachedFiles.at(-1).text;
}

export async function restoreBackupText({ services, stores }, backupText) {
  services.files.setFileToPick(backupText);
  await stores.dataStore.restoreBackup(await stores.dataStore.pickBackup());
}
