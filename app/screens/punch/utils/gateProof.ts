import type { BeaconReading, PunchGate, PunchSite } from '../../../api/generated';

/** The evidence that the phone is at a gate. */
export type GateProof =
  | { method: 'nfc'; nfcTagId: string }
  | { method: 'qr'; qrPayload: string }
  | { method: 'ble'; beacon: BeaconReading };

export interface GateMatch {
  gate: PunchGate;
  site: PunchSite;
}

const MAX_QR_PAYLOAD_LENGTH = 512;

/** Truncates to the API's limit, so that a long foreign code is refused as an unknown code. */
export function createQrProof(code: string): GateProof {
  return { method: 'qr', qrPayload: code.slice(0, MAX_QR_PAYLOAD_LENGTH) };
}

/** Finds the gate that `proof` names, for display only: the phone holds no secret or tag ID. */
export function findGate(sites: readonly PunchSite[], proof: GateProof): GateMatch | undefined {
  return sites
    .flatMap((site) => site.gates.map((gate) => ({ gate, site })))
    .find(({ gate }) => matchesGate(proof, gate));
}

export function listBeaconUuids(sites: readonly PunchSite[]): string[] {
  return sites.flatMap(({ gates }) => gates.flatMap(({ beaconUuid }) => beaconUuid ?? []));
}

function matchesGate(proof: GateProof, gate: PunchGate): boolean {
  switch (proof.method) {
    case 'nfc':
      return false;
    case 'qr':
      return proof.qrPayload.startsWith(`lintel:gate:${gate.id}:`);
    case 'ble': {
      const { uuid, major, minor } = proof.beacon;
      return uuid === gate.beaconUuid && major === gate.beaconMajor && minor === gate.beaconMinor;
    }
  }
}
