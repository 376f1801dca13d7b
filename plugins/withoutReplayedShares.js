const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const FORGET_OLD_SHARE = `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.action == android.content.Intent.ACTION_SEND && (isFromRecents || savedInstanceState != null)) {
      intent = android.content.Intent.makeMainActivity(componentName)
    }`;

// Android hands an activity its first intent again when it is reopened from Recents, or restored after a kill.
// expo-sharing reads the intent during super.onCreate, so an old share is dropped just before that.
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: FORGET_OLD_SHARE,
      anchor: /super\.onCreate\(/,
      offset: 0,
      tag: 'without-replayed-shares',
      comment: '    //',
    }).contents;
    return mod;
  });
