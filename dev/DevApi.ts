import type { Role } from '../app/api/generated';

export interface TestLogin {
  email: string;
  fullName: string;
  roles: Role[];
  organizationName: string;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  sentAt: string;
}

/** A gate with everything that a phone standing at it can read. */
export interface PhysicalGate {
  id: string;
  name: string;
  siteName: string;
  lat: number;
  lng: number;
  radiusM: number;
  qrPayload: string;
  nfcTagId?: string | null;
  beacon?: { uuid: string; major: number; minor: number } | null;
}

interface NewOrganization {
  organizationName: string;
  timezone: string;
  adminName: string;
  adminEmail: string;
}

/** Calls the `/dev/*` routes, which only the development server has. */
export class DevApi {
  constructor(private readonly baseUrl: string) {}

  listLogins(): Promise<TestLogin[]> {
    return this.listItems('logins');
  }

  /** Returns the newest mail first. */
  listMail(to = ''): Promise<Mail[]> {
    return this.listItems(`mail?${new URLSearchParams({ to })}`);
  }

  /** Returns the gates in the organization of the user with `email`, oldest first. */
  listGates(email: string): Promise<PhysicalGate[]> {
    return this.listItems(`gates?${new URLSearchParams({ email })}`);
  }

  /** Returns a session token without the emailed code. */
  async createSession(email: string): Promise<string> {
    const response = await this.sendRequest('POST', 'sessions', { email });
    const { token } = (await response.json()) as { token: string };
    return token;
  }

  async createOrganization(organization: NewOrganization): Promise<void> {
    await this.sendRequest('POST', 'organizations', organization);
  }

  /** Runs every scheduled job once. */
  async runJobs(): Promise<void> {
    await this.sendRequest('POST', 'jobs');
  }

  private async listItems<Item>(path: string): Promise<Item[]> {
    const response = await this.sendRequest('GET', path);
    const { items } = (await response.json()) as { items: Item[] };
    return items;
  }

  private async sendRequest(method: string, path: string, body?: object): Promise<Response> {
    const url = `${this.baseUrl}/dev/${path}`;
    const headers = body && { 'Content-Type': 'application/json' };
    const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) {
      throw new Error(`${method} ${url} returned ${response.status}: ${await response.text()}`);
    }
    return response;
  }
}
