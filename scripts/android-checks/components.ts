import assert from 'node:assert/strict';

import { assertNone, without, type Checks } from './checks';
import { kotlinClasses } from './kotlin-classes';
import { actionsOf, attribute, nameOf, readManifest, select } from './manifest';
import { gradleValue, SILENCER_FOLDER, type Project } from './project';

const COMPONENT_TAGS = ['activity', 'receiver', 'service', 'provider'];
const SILENCING_RECEIVER = 'app.samt.silencer.SilencingReceiver';
const RULE_ACTIVITY = 'app.samt.silencer.OpenAppActivity';
const RULE_ACTION = 'android.app.action.AUTOMATIC_ZEN_RULE';

const TRIGGERS = [
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.LOCKED_BOOT_COMPLETED',
  'android.intent.action.QUICKBOOT_POWERON',
  'android.intent.action.TIME_SET',
  'android.intent.action.TIMEZONE_CHANGED',
  'android.intent.action.MY_PACKAGE_REPLACED',
  'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
  'android.app.action.INTERRUPTION_FILTER_CHANGED',
  'android.media.RINGER_MODE_CHANGED',
];

export function componentChecks({ appFolder }: Project): Checks {
  const manifest = readManifest(SILENCER_FOLDER);
  const receivers = select(manifest, 'application', 'receiver');
  const activities = select(manifest, 'application', 'activity');

  function receiversLacking(name: string, value: string): string[] {
    return receivers.filter((receiver) => attribute(receiver, name) !== value).map(nameOf);
  }

  return {
    "every class in the app's and the module's manifests exists"(): void {
      for (const folder of [appFolder, SILENCER_FOLDER]) {
        const named = classesInManifest(folder);
        assert(named.length > 0, `the manifest in ${folder} names none`);
        assertNone(without(named, kotlinClasses(folder)), 'no class');
      }
    },

    "the module's receivers are declared, unexported and direct-boot aware"(): void {
      const written = kotlinClasses(SILENCER_FOLDER).filter((name) => name.endsWith('Receiver'));
      assertNone(without(written, receivers.map(nameOf)), 'undeclared');
      assertNone(receiversLacking('android:exported', 'false'), 'exported');
      assertNone(receiversLacking('android:directBootAware', 'true'), 'unaware');
    },

    'the silencing receiver hears every system trigger'(): void {
      const receiver = receivers.find((candidate) => nameOf(candidate) === SILENCING_RECEIVER);
      assert(receiver, `no receiver ${SILENCING_RECEIVER}`);
      assertNone(without(TRIGGERS, actionsOf(receiver)), 'missing');
    },

    "the Do Not Disturb rule's configuration activity is declared"(): void {
      const activity = activities.find((candidate) => nameOf(candidate) === RULE_ACTIVITY);
      assert(activity, `no activity ${RULE_ACTIVITY}`);
      assert(actionsOf(activity).includes(RULE_ACTION), `missing ${RULE_ACTION}`);
      assert(attribute(activity, 'android:exported') === 'true', 'Settings cannot open it');
    },
  };
}

function classesInManifest(folder: string): string[] {
  const manifest = readManifest(folder);
  const components = COMPONENT_TAGS.flatMap((tag) => select(manifest, 'application', tag));
  return [...select(manifest, 'application'), ...components]
    .map(nameOf)
    .filter(Boolean)
    .map((name) => (name.startsWith('.') ? gradleValue(folder, 'namespace') + name : name));
}
