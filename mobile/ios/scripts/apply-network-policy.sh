#!/bin/sh
# Xcode build phase: Debug may use HTTP on the local network; Release requires an HTTPS API_BASE_URL.
set -eu

if [ "$CONFIGURATION" = "Debug" ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit 0
fi

# react-native-config writes the values that it compiled into the app to this header.
if ! grep -Eq '^#define API_BASE_URL +https://' "$BUILD_DIR/GeneratedInfoPlistDotEnv.h"; then
  echo "error: API_BASE_URL in mobile/.env or ENVFILE must start with https:// for a $CONFIGURATION build." >&2
  exit 1
fi
