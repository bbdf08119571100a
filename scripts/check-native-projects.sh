#!/usr/bin/env bash
# Checks what can be checked of the phone builds without Apple's or Google's SDK.
set -euo pipefail
cd "$(dirname "$0")/.."
export CI=1

# Prebuilding rewrites package.json, so it gets a copy, placed where it finds the same packages.
mkdir -p .cache
copy=$(mktemp -d .cache/prebuild-XXXXXX)
trap 'rm -rf "$copy"' EXIT

schemes=()
for app in apps/mobile dev/mobile; do
  (cd "$app" && npx expo install --check)
  # This succeeds whatever it finds, so its answer is read.
  (cd "$app" && npx expo-modules-autolinking verify | grep 'Everything is fine')

  rm -rf "${copy:?}"/*
  git -C "$app" ls-files -co --exclude-standard ':!src' | tar -cC "$app" -T - | tar -xC "$copy"
  (cd "$copy" && npx expo prebuild --no-install)
  grep -q ExpoReactNativeFactoryProvider "$copy"/ios/*/AppDelegate.swift
  grep -q isExcludedFromBackup "$copy"/ios/*/AppDelegate.swift
  schemes+=("$(grep -o 'android:scheme="petfood[^"]*"' "$copy"/android/app/src/main/AndroidManifest.xml)")
done
# With one scheme for both builds, a sign-in could return to the wrong one.
[[ ${schemes[1]} != *"${schemes[0]}"* ]]
grep -q recognitionLanguages node_modules/expo-mlkit-ocr/ios/ExpoMlkitOcrModule.swift
