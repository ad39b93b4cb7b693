import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

interface ProxyTarget {
  host: string;
  port: number;
}

/** Starts a TCP proxy that connects each client to the result of `selectTarget`. */
export async function startTcpProxy(selectTarget: () => ProxyTarget) {
  const firstPackets = new Map<Socket, string>();
  let isBlocked = (_firstPacket: string) => false;

  const server = createServer({ noDelay: true }, client => {
    client.on('error', () => {});
    client.once('data', firstPacket => {
      if (isBlocked(firstPacket.toString())) return void client.destroy();
      const upstream = connect({ ...selectTarget(), noDelay: true });
      firstPackets.set(client, firstPacket.toString());
      upstream.on('error', () => client.destroy());
      client.on('close', () => {
        firstPackets.delete(client);
        upstream.destroy();
      });
      upstream.write(firstPacket);
      client.pipe(upstream).pipe(client);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Destroys and refuses the connections whose first packet matches `predicate`. */
  function blockConnections(predicate: typeof isBlocked) {
    isBlocked = predicate;
    for (const [client, firstPacket] of firstPackets)
      if (isBlocked(firstPacket)) client.destroy();
  }

  return {
    port: (server.address() as AddressInfo).port,
    blockConnections,
    unblockConnections: () => blockConnections(() => false),
    countConnections: (predicate: typeof isBlocked) =>
      [...firstPackets.values()].filter(predicate).length,
    close() {
      blockConnections(() => true);
      server.close();
    },
  };
}
