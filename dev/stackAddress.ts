import { FUNCTIONS_REGION } from '../contract/callables';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from hosted services. */
export const PROJECT_ID = 'demo-doran';

/** The ports of `npm run dev`. */
export const DEV_PORTS = {
  preview: 5173,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  ai: 8090,
  push: 8091,
};
export type StackPorts = typeof DEV_PORTS;

/** The ports to which the app connects from a phone. */
export const PHONE_PORTS = [
  DEV_PORTS.auth,
  DEV_PORTS.firestore,
  DEV_PORTS.functions,
  DEV_PORTS.push,
];

export interface StackAddress {
  host: string;
  ports: StackPorts;
}

export function getServiceUrl(
  { host, ports }: StackAddress,
  service: 'auth' | 'functions' | 'push',
): string {
  return `http://${host}:${ports[service]}`;
}

/** The URL to which `/${functionName}` is appended. */
export function getFunctionsUrl(address: StackAddress): string {
  return `${getServiceUrl(address, 'functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}
