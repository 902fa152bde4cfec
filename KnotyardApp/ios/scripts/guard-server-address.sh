#!/bin/bash
# A debug build may reach local servers in cleartext. A release needs https.
set -euo pipefail

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
else
  # react-native-config lists here the settings that it has compiled in.
  server_url=$(sed -n 's/^#define SERVER_URL  *//p' "$BUILD_DIR/GeneratedInfoPlistDotEnv.h")
  "$NODE_BINARY" "$SRCROOT/../scripts/requireServerUrl.js" "$server_url"
fi
