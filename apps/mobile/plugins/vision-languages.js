const { readFileSync, rmSync, writeFileSync } = require('node:fs');
const { CodeGenerator, withDangerousMod } = require('expo/config-plugins');

/** The label reader's languages, less those that this iPhone lacks, as older ones lack Dutch. */
const SET_LANGUAGES = `      let knownLanguages = (try? request.supportedRecognitionLanguages()) ?? ["en-US"]
      let labelLanguages = ["en-US", "de-DE", "fr-FR", "nl-NL", "es-ES", "it-IT"]
      request.recognitionLanguages = labelLanguages.filter { knownLanguages.contains($0) }`;

/**
 * expo-mlkit-ocr has no setting for languages, so Apple's Vision would correct every label towards
 * English. This adds them to its source, and stops the build if their place there is gone.
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'ios',
    (project) => {
      const file = require.resolve('expo-mlkit-ocr/ios/ExpoMlkitOcrModule.swift');
      const { contents } = CodeGenerator.mergeContents({
        tag: 'vision-languages',
        comment: '//',
        src: readFileSync(file, 'utf8'),
        newSrc: SET_LANGUAGES,
        anchor: /request\.usesLanguageCorrection = true/,
        offset: 1,
      });
      // An installed file may be a hard link, which other projects share.
      rmSync(file);
      writeFileSync(file, contents);
      return project;
    },
  ]);
