import type {
  ActivityItem,
  DenialActivity,
  PunchActivity,
  VehicleActivity,
  VisitorActivity,
} from '../../api/generated';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';
import { accessMethodLabels } from '../../utils/attendanceLabels';
import { denialLabels } from '../../utils/denialLabels';
import { directionIcons } from '../../utils/directionIcons';
import { joinDetails } from '../../utils/format';
import { vehicleTypeAppearances } from '../../utils/vehicleTypes';

interface ActivityDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

/** Returns undefined for a kind of item that a newer server has added. */
export function describeActivity(item: ActivityItem): ActivityDescription | undefined {
  const locationName = item.gateName ?? item.siteName;
  if (item.punch) return describePunch(item.punch, locationName);
  if (item.visitor) return describeVisitor(item.visitor);
  if (item.vehicle) return describeVehicle(item.vehicle, locationName);
  if (item.denial) return describeDenial(item.denial, locationName);
  return undefined;
}

function describePunch(punch: PunchActivity, locationName: string): ActivityDescription {
  const title = `${punch.userName} punched ${punch.direction}`;
  if (punch.source === 'auto') {
    return { icon: 'time-outline', tone: 'warning', title, subtitle: 'Automatically' };
  }
  return {
    icon: directionIcons[punch.direction],
    tone: punch.direction === 'in' ? 'success' : 'neutral',
    title,
    subtitle: joinDetails(locationName, punch.cardScan ? 'Card' : accessMethodLabels[punch.method]),
  };
}

function describeVisitor({ name, hostName, direction }: VisitorActivity): ActivityDescription {
  return {
    icon: 'person-outline',
    tone: direction === 'in' ? 'info' : 'neutral',
    title: `${name} checked ${direction}`,
    subtitle: `${direction === 'in' ? 'Visiting' : 'Visited'} ${hostName}`,
  };
}

const vehicleEntryOutcomes: Record<VehicleActivity['status'], { verb: string; tone: Tone }> = {
  approved: { verb: 'entered', tone: 'success' },
  pending: { verb: 'is waiting', tone: 'warning' },
  rejected: { verb: 'was turned away', tone: 'danger' },
  cancelled: { verb: 'didn’t enter', tone: 'neutral' },
};

function describeVehicle(vehicle: VehicleActivity, locationName: string): ActivityDescription {
  const { label, icon } = vehicleTypeAppearances[vehicle.type];
  const subtitle = joinDetails(label, locationName);
  if (vehicle.direction === 'out')
    return { icon, tone: 'neutral', title: `${vehicle.plate} left`, subtitle };

  const { verb, tone } = vehicleEntryOutcomes[vehicle.status];
  return { icon, tone, title: `${vehicle.plate} ${verb}`, subtitle };
}

function describeDenial(
  { name, reason }: DenialActivity,
  locationName: string,
): ActivityDescription {
  return {
    icon: 'hand-left-outline',
    tone: 'danger',
    title: `${name ?? 'An unknown card'} was denied`,
    subtitle: joinDetails(denialLabels[reason], locationName),
  };
}
