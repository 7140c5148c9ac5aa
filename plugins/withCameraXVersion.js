const { withProjectBuildGradle } = require('expo/config-plugins');

// expo-camera raises CameraX to 1.6, which lacks Camera2CameraInfoImpl. vision-camera 4 loads that
// class (CameraDeviceDetails.kt) and crashes. This is the version in its own build.gradle.
const CAMERAX_VERSION = '1.5.0-alpha03';
const CAMERAX_MODULES = ['core', 'camera2', 'lifecycle', 'video', 'view', 'extensions'];

const forceStatements = CAMERAX_MODULES.map(
  (name) => `resolutionStrategy.force 'androidx.camera:camera-${name}:${CAMERAX_VERSION}'`,
);
const gradleBlock = `allprojects {
  configurations.configureEach {
    ${forceStatements.join('\n    ')}
  }
}
`;

// The root plugins evaluate the subprojects, and a configuration cannot change once it is resolved.
const FIRST_ROOT_PLUGIN = 'apply plugin: "expo-root-project"';

/**
 * Forces every CameraX module to the version that vision-camera is written against.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withCameraXVersion(config) {
  return withProjectBuildGradle(config, (gradleConfig) => {
    const { contents } = gradleConfig.modResults;
    // Prebuild also runs on an existing project.
    if (!contents.includes(gradleBlock)) {
      gradleConfig.modResults.contents = contents.replace(
        FIRST_ROOT_PLUGIN,
        `${gradleBlock}\n${FIRST_ROOT_PLUGIN}`,
      );
    }
    return gradleConfig;
  });
};
