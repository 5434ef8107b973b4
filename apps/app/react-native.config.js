// Crashlytics adds an Xcode step that uploads symbols, and fails the build without Firebase's file.
const withoutUpload = { platforms: { ios: { scriptPhases: [] } } };

module.exports = {
  dependencies: process.env.GOOGLE_SERVICES_PLIST
    ? {}
    : { '@react-native-firebase/crashlytics': withoutUpload },
};
