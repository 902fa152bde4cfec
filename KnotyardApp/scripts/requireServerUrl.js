// Gradle and Xcode run this on the SERVER_URL that a release is built with.

const LOOPBACK = /^((.+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1\])$/;

const isReleaseAddress = address => {
  if (!URL.canParse(address)) {
    return false;
  }
  const { protocol, hostname, origin } = new URL(address);
  return (
    protocol === 'https:' && !LOOPBACK.test(hostname) && address === origin
  );
};

const [serverUrl = ''] = process.argv.slice(2);

if (!isReleaseAddress(serverUrl)) {
  console.error(
    `error: SERVER_URL in KnotyardApp/.env is "${serverUrl}". A release needs the server's public https address with nothing after the host, such as https://knotyard.example`,
  );
  process.exitCode = 1;
}
