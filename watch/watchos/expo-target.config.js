// This directory must have no PrivacyInfo.xcprivacy. `pod install` adds the phone app's manifest to
// every application target, and a second one fails the build with "Multiple commands produce".

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'SpeakerTimerWatch',
  displayName: 'Speaker Timer',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  frameworks: ['SwiftUI', 'UserNotifications', 'WatchConnectivity', 'WatchKit'],
  entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
};
