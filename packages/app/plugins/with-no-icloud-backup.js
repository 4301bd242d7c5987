const {
  CodeGenerator,
  withAppDelegate,
  withInfoPlist,
} = require('expo/config-plugins')

// Set at every launch, before any JavaScript runs: file operations can reset it.
const EXCLUDE_DOCUMENTS = `    do {
      var documents = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try documents.setResourceValues(values)
    } catch {
      NSLog("Could not exclude Documents from backup: %@", error.localizedDescription)
    }`

/**
 * Keeps the diary out of iCloud's backup. Photos and snapshots are in Documents;
 * AsyncStorage marks its own folder as Info.plist tells it to.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  const withStoreExcluded = withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = true
    return mod
  })
  return withAppDelegate(withStoreExcluded, (mod) => {
    // Throws if a later template drops the anchor, so no build goes without it.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'no-icloud-backup',
      comment: '    //',
    }).contents
    return mod
  })
}
