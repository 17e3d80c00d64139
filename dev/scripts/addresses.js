/** Ports and URLs of the development stack. `server/dev/settings.py` has the server's share. */
function getAddresses(portOffset = Number(process.env.PORT_OFFSET ?? 0)) {
  const basePorts = {
    api: 8000,
    metro: 8081,
    preview: 8082,
    sandbox: 8100,
    inbox: 1080,
    smtp: 1025,
  };
  const ports = {};
  const urls = {};
  for (const [name, port] of Object.entries(basePorts)) {
    ports[name] = port + portOffset;
    urls[name] = `http://localhost:${ports[name]}`;
  }
  return { portOffset, ports, urls };
}

module.exports = { getAddresses };
