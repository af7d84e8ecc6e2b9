import { bindNumbersToUnits, describeOvenSetting } from '../../components';
import {
  formatExactTemperature,
  formatTemperature,
  type OvenSetting,
  type SendBlocker,
  type UnitSystem,
} from '../../domain';
import { getMessageForCode } from '../../services/api/errorMessages';
import type { OvenFailure } from './useOvenStep';

interface OvenNotice {
  title: string;
  message: string;
}

export const DEVICE_OFFLINE_NOTICE: OvenNotice = {
  title: "You're offline",
  message: 'Set the oven by hand. Nothing is sent later.',
};

export const BLOCKER_NOTICES: Record<SendBlocker, OvenNotice> = {
  oven_offline: { title: 'Oven offline', message: 'Check its Wi-Fi, or set it by hand.' },
  oven_error: { title: 'The oven reports an error', message: 'Check its display.' },
  oven_busy: {
    title: 'The oven is already on',
    message: 'Switch it off to send this step, or adjust it by hand.',
  },
  remote_start_disabled: {
    title: 'Remote start is off',
    message: "Switch it on at the oven's panel. Some ovens turn it off again after a day.",
  },
  program_unsupported: {
    title: "This oven doesn't offer the program",
    message: 'Set the closest one by hand.',
  },
  duration_unsupported: { title: 'Too long to start remotely', message: 'Set the oven by hand.' },
};

const FAILURE_NOTICES = new Map<string | null, OvenNotice>([
  ...Object.entries(BLOCKER_NOTICES),
  ['outcome_unknown', { title: 'Check the oven', message: "It didn't answer, but it may have started." }],
  [
    'start_timeout',
    { title: 'Check the oven', message: "It didn't confirm the start. Set it by hand if it's off." },
  ],
  ['command_refused', { title: "The oven didn't start", message: 'Set it by hand, or send again.' }],
  [
    'hub_unreachable',
    { title: "Can't reach Home Assistant", message: 'Set the oven by hand, or send again.' },
  ],
  [
    'setting_changed',
    { title: 'The setting has changed', message: 'Nothing was sent. Check it and send again.' },
  ],
]);

export function describeFailure({ code, detail }: OvenFailure): OvenNotice {
  const notice = FAILURE_NOTICES.get(code) ?? {
    title: "The oven didn't start",
    message: getMessageForCode(code),
  };
  return detail ? { ...notice, message: `“${detail}”\n${notice.message}` } : notice;
}

/** An adjusted temperature is shown exactly: rounded to a dial's 25 °F marks, it could equal the recipe's. */
export function describeFittedSetting(step: OvenSetting, setting: OvenSetting, unitSystem: UnitSystem) {
  if (setting.tempC === step.tempC)
    return { summary: describeOvenSetting(setting, unitSystem), adjustment: null };

  const ovenTemperature = formatExactTemperature(setting.tempC, unitSystem);
  return {
    summary: describeOvenSetting(setting, unitSystem, ovenTemperature),
    adjustment: bindNumbersToUnits(
      `The recipe says ${formatTemperature(step.tempC, unitSystem)}. This oven's closest is ${ovenTemperature}.`,
    ),
  };
}
