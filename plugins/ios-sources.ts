import type { SystemAction } from '../src/features/system-surfaces/native-tables';
import type { UiLocale } from '../src/i18n/locale';
import { createAppUrl } from '../src/services/app-url';
import { GENERATED_NOTICE } from './files';
import { getActionTypeName, nativeTables, translateMessage } from './native-texts';

const { SYSTEM_ACTIONS, WIDGET_LABELS, SHORTCUT_PHRASE } = nativeTables;
const WIDGET_BUNDLE_ANCHOR = 'WidgetLiveActivity()';

/** English text is also the key under which iOS looks up a translation. */
function formatTitleLiteral(action: SystemAction): string {
  return JSON.stringify(translateMessage(action.title, 'en'));
}

function formatPhrase(action: SystemAction, locale: UiLocale, appNameToken: string): string {
  return translateMessage(SHORTCUT_PHRASE, locale)
    .replace('{action}', translateMessage(action.title, locale))
    .replace('{appName}', appNameToken);
}

/** Both targets compile these: the extension names an intent, and the app performs it. */
export function createIntentsSource(): string {
  const intents = SYSTEM_ACTIONS.map(
    (action) => `
struct Open${getActionTypeName(action)}Intent: AppIntent {
  static let title: LocalizedStringResource = ${formatTitleLiteral(action)}
  static let openAppWhenRun: Bool = true

  @MainActor
  func perform() async throws -> some IntentResult {
    PendingUrlStore.save("${createAppUrl(action.route)}")
    return .result()
  }
}
`,
  );
  return `// ${GENERATED_NOTICE}\nimport AppIntents\n${intents.join('')}`;
}

export function createShortcutsSource(): string {
  const shortcuts = SYSTEM_ACTIONS.map(
    (action) => `
    AppShortcut(
      intent: Open${getActionTypeName(action)}Intent(),
      phrases: ["${formatPhrase(action, 'en', '\\(.applicationName)')}"],
      shortTitle: ${formatTitleLiteral(action)},
      systemImageName: "${action.symbolName}"
    )`,
  );
  return `// ${GENERATED_NOTICE}
import AppIntents

struct ActionShortcuts: AppShortcutsProvider {
  static var appShortcuts: [AppShortcut] {${shortcuts.join('')}
  }
}
`;
}

export function createControlsSource(): string {
  const controls = SYSTEM_ACTIONS.map(
    (action) => `
@available(iOS 18.0, *)
struct ${getActionTypeName(action)}Control: ControlWidget {
  var body: some ControlWidgetConfiguration {
    StaticControlConfiguration(kind: "control.${action.id}") {
      ControlWidgetButton(action: Open${getActionTypeName(action)}Intent()) {
        Label(${formatTitleLiteral(action)}, systemImage: "${action.symbolName}")
      }
    }
    .displayName(${formatTitleLiteral(action)})
  }
}
`,
  );
  return `// ${GENERATED_NOTICE}
import AppIntents
import SwiftUI
import WidgetKit
${controls.join('')}
@available(iOS 18.0, *)
struct ActionControls: WidgetBundle {
  var body: some Widget {
${SYSTEM_ACTIONS.map((action) => `    ${getActionTypeName(action)}Control()`).join('\n')}
  }
}
`;
}

/** Adds the controls to the widget bundle that expo-widgets generates. */
export function insertControls(bundleSource: string): string {
  if (!bundleSource.includes(WIDGET_BUNDLE_ANCHOR)) {
    throw new Error(`the widget bundle of expo-widgets lacks the anchor "${WIDGET_BUNDLE_ANCHOR}"`);
  }
  return bundleSource.replace(
    WIDGET_BUNDLE_ANCHOR,
    `${WIDGET_BUNDLE_ANCHOR}\n    if #available(iOS 18.0, *) {\n      ActionControls().body\n    }`,
  );
}

function formatStringsFile(entries: [string, string][]): string {
  return [...new Map(entries)]
    .map(([key, value]) => `${JSON.stringify(key)} = ${JSON.stringify(value)};\n`)
    .join('');
}

export function createLocalizableStrings(locale: UiLocale): string {
  const messages = [
    ...SYSTEM_ACTIONS.map(({ title }) => title),
    ...Object.values(WIDGET_LABELS).flatMap(({ title, description }) => [title, description]),
  ];
  return formatStringsFile(
    messages.map((message) => [translateMessage(message, 'en'), translateMessage(message, locale)]),
  );
}

export function createShortcutStrings(locale: UiLocale): string {
  const appNameToken = '${applicationName}';
  return formatStringsFile(
    SYSTEM_ACTIONS.map((action) => [
      formatPhrase(action, 'en', appNameToken),
      formatPhrase(action, locale, appNameToken),
    ]),
  );
}
