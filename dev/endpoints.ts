export const LOOPBACK_HOST = '127.0.0.1';
export const DEV_REGION = 'us-central1';

export const DEFAULT_PORTS = {
  app: 5173,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  inbox: 1080,
  media: 9199,
  smtp: 1025,
};

export type DevPorts = typeof DEFAULT_PORTS;

/** Identifies one running development stack. */
export interface DevEndpoints {
  /** The `demo-` prefix tells the Firebase tools that no real project exists. */
  projectId: string;
  ports: DevPorts;
}

export const DEFAULT_ENDPOINTS: DevEndpoints = {
  projectId: 'demo-inkpass',
  ports: DEFAULT_PORTS,
};

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export function getFunctionUrl(
  { projectId, ports }: DevEndpoints,
  functionName: string,
): string {
  return `${getLoopbackUrl(ports.functions)}/${projectId}/${DEV_REGION}/${functionName}`;
}
