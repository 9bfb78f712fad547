import { networkInterfaces } from 'node:os';

const VIRTUAL_INTERFACE_NAME = /^(docker|br-|bridge|veth|virbr|vbox|vmnet|utun|tun|tap|tailscale)/i;

/** The address at which a phone on the same network reaches this machine. */
export function findLanAddress(): string {
  const lanAddress = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress?.address ?? 'localhost';
}
