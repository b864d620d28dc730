import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

/** Gradle reads the variables itself, so that no password is written to the generated project. */
const RELEASE_SIGNING = `
// Replaces the template's debug key. Without BINNACLE_KEYSTORE_FILE the release is unsigned.
def releaseKeystorePath = System.getenv('BINNACLE_KEYSTORE_FILE')
android {
    signingConfigs {
        release {
            storeFile = releaseKeystorePath ? project.file(releaseKeystorePath) : null
            storePassword = System.getenv('BINNACLE_KEYSTORE_PASSWORD')
            keyAlias = System.getenv('BINNACLE_SIGNING_KEY_ALIAS')
            keyPassword = System.getenv('BINNACLE_SIGNING_KEY_PASSWORD')
        }
    }
    buildTypes {
        release {
            signingConfig = releaseKeystorePath ? signingConfigs.release : null
        }
    }
}
`;

const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradleConfig) => {
    const script = gradleConfig.modResults;
    if (!script.contents.includes(RELEASE_SIGNING)) script.contents += RELEASE_SIGNING;
    return gradleConfig;
  });

export default withReleaseSigning;
