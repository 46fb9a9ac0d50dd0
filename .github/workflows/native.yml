name: Native builds

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

jobs:
  android:
    runs-on: ubuntu-24.04
    timeout-minutes: 75
    steps:
      - uses: actions/checkout@v7
        with:
          persist-credentials: false
      - uses: actions/setup-node@v7
        with:
          node-version-file: .nvmrc
          cache: npm
      - uses: actions/setup-java@v6
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - name: Write the app's settings
        env:
          APP_DOTENV: ${{ vars.APP_DOTENV }}
        run: echo "$APP_DOTENV" > .env
      - name: Build the release bundle, signed if a keystore is configured
        working-directory: android
        env:
          INKPASS_KEYSTORE_BASE64: ${{ github.ref == 'refs/heads/main' && secrets.INKPASS_KEYSTORE_BASE64 || '' }}
          INKPASS_KEYSTORE_PASSWORD: ${{ secrets.INKPASS_KEYSTORE_PASSWORD }}
          INKPASS_KEY_ALIAS: ${{ secrets.INKPASS_KEY_ALIAS }}
          INKPASS_KEY_PASSWORD: ${{ secrets.INKPASS_KEY_PASSWORD }}
          APP_DOTENV: ${{ vars.APP_DOTENV }}
        run: |
          if [ -n "$INKPASS_KEYSTORE_BASE64" ]; then
            : "${APP_DOTENV:?is required for a signed release}"
            export INKPASS_KEYSTORE_PATH="$RUNNER_TEMP/upload.keystore"
            base64 --decode <<< "$INKPASS_KEYSTORE_BASE64" > "$INKPASS_KEYSTORE_PATH"
          fi
          ./gradlew :app:bundleRelease
      - uses: actions/upload-artifact@v7
        with:
          name: inkpass-android
          path: android/app/build/outputs/bundle/release/*.aab
          if-no-files-found: error

  ios:
    runs-on: macos-26
    timeout-minutes: 75
    steps:
      - uses: actions/checkout@v7
        with:
          persist-credentials: false
      - uses: actions/setup-node@v7
        with:
          node-version-file: .nvmrc
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci
      - name: Write the app's settings
        env:
          APP_DOTENV: ${{ vars.APP_DOTENV }}
        run: echo "$APP_DOTENV" > .env
      - name: Install pods
        working-directory: ios
        run: bundle exec pod install
      - name: Build the release archive, signed if an API key is configured
        working-directory: ios
        env:
          APP_STORE_CONNECT_KEY: ${{ github.ref == 'refs/heads/main' && secrets.APP_STORE_CONNECT_KEY || '' }}
          APP_STORE_CONNECT_KEY_ID: ${{ vars.APP_STORE_CONNECT_KEY_ID }}
          APP_STORE_CONNECT_ISSUER_ID: ${{ vars.APP_STORE_CONNECT_ISSUER_ID }}
          INKPASS_APPLE_TEAM_ID: ${{ vars.INKPASS_APPLE_TEAM_ID }}
          APP_DOTENV: ${{ vars.APP_DOTENV }}
        run: |
          signing_arguments=(CODE_SIGNING_ALLOWED=NO)
          if [ -n "$APP_STORE_CONNECT_KEY" ]; then
            : "${APP_DOTENV:?is required for a signed release}"
            echo "$APP_STORE_CONNECT_KEY" > "$RUNNER_TEMP/AuthKey.p8"
            signing_arguments=(
              -allowProvisioningUpdates
              -authenticationKeyPath "$RUNNER_TEMP/AuthKey.p8"
              -authenticationKeyID "$APP_STORE_CONNECT_KEY_ID"
              -authenticationKeyIssuerID "$APP_STORE_CONNECT_ISSUER_ID"
            )
          fi
          xcodebuild archive -workspace Inkpass.xcworkspace -scheme Inkpass \
            -destination generic/platform=iOS -archivePath build/Inkpass.xcarchive \
            "${signing_arguments[@]}"
          tar -czf build/Inkpass.xcarchive.tgz -C build Inkpass.xcarchive
      - uses: actions/upload-artifact@v7
        with:
          name: inkpass-ios
          path: ios/build/Inkpass.xcarchive.tgz
          if-no-files-found: error
