import { editPlan } from '@smidgen/api/src/portal/patients/plan-changes';
import {
  pauseDosing,
  releaseHold,
  resumeDosing,
} from '@smidgen/api/src/portal/patients/stop-and-restart';
import type { AccountLinks } from '@smidgen/api/src/repositories';
import { findLinkChart, type ClinicChart } from '@smidgen/api/src/services/links/server-chart';
import { endLink } from '@smidgen/api/src/services/links/unlink';
import { writeAsServer, type ServerChange } from '@smidgen/api/src/services/sync/write-as-server';
import {
  EPINEPHRINE_DEVICES,
  STANDING_KINDS,
  activeHold,
  activePause,
  deviceMedication,
  type Patient,
} from '@smidgen/core';
import type { MemoryServer } from '@smidgen/dev/memory-server';
import { addLinkCode } from '@smidgen/dev/memory-server/links';
import type { World } from './world';

/** The portal's routes need PostgreSQL, so this calls the decisions behind them. */
export class Clinic {
  constructor(
    private world: World,
    private server: MemoryServer,
    private accountId: string,
  ) {}

  issueCode({ name, birthDate }: Patient): string {
    const { random } = this.world;
    const code = String(random.serial()).padStart(8, 'A');
    const medications = [{ ...deviceMedication(EPINEPHRINE_DEVICES[0]), id: 'epinephrine' }];
    const facts = { id: random.uuid(), patientName: name, birthDate, medications };
    addLinkCode(this.server.memory, code, facts);
    return code;
  }

  async doSomething(): Promise<void> {
    const { clock, ledger, random } = this.world;
    await this.server.services.repositories.links.withLock(this.accountId, async (account) => {
      const chart = await this.pickChart(account);
      if (!chart) return;

      if (random.chance(0.1)) {
        this.world.tell('clinic', `ends link ${chart.clinicPlan.linkId}`);
        ledger.linksAskedToEnd.add(chart.clinicPlan.linkId);
        await endLink(account, chart, 'clinic', clock.now());
        return;
      }

      const changes = this.decide(chart, clock.now());
      await writeAsServer(account, changes, clock.now());
      for (const change of changes) this.world.tell('clinic', `saves ${JSON.stringify(change)}`);
      ledger.confirm(ledger.begin('clinic', changes, chart));
    });
  }

  private async pickChart(account: AccountLinks): Promise<ClinicChart | null> {
    const plans = (await account.list(['clinicPlan'])).map(({ record }) => record.data);
    const plan = this.world.random.pick(plans.filter(({ unlinkedAt }) => unlinkedAt === null));
    if (!plan) return null;
    const entries = await account.listEntries(plan.patientId, ['dose', ...STANDING_KINDS]);
    return { ...(await findLinkChart(account, plan.patientId)), entries };
  }

  private decide(chart: ClinicChart, now: Date): ServerChange[] {
    const { random } = this.world;
    const current = { chart, now };
    const note = `Note ${random.serial()}`;

    const hold = activeHold(chart, now);
    if (hold && random.chance(0.5)) return releaseHold(current, { holdKeys: hold.keys, note });
    if (activePause(chart, now)) return resumeDosing(current, { note });
    if (random.chance(0.3)) return pauseDosing(current, { note });

    const { version, protocol } = chart.clinicPlan;
    return editPlan(current, { version, stepId: random.pick(protocol.steps).id }, note);
  }
}
