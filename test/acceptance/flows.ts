import {
  chooseOption,
  fillFields,
  openTab,
  pressButtons,
} from '../support/userActions';

// Each flow starts and ends on a tab, and uses only the screens.

export async function createTool(extraFields = {}) {
  await pressButtons('Add first tool');
  await fillFields({
    'Tool number': 'T1',
    'Service interval': '100,000',
    'Warning limit': '90,000',
    ...extraFields,
  });
  await pressButtons('Save tool', 'Tool saved', 'Back');
}

export async function logStrikes(strikes: string) {
  await openTool();
  await pressButtons('Log strikes');
  await fillFields({Strikes: strikes});
  await pressButtons('Save entry', 'Back');
}

export async function createPart(fields: Record<string, string>) {
  await openTab('Parts');
  await pressButtons('Add first part');
  await fillFields({Name: 'P', ...fields});
  await pressButtons('Save part', 'Part saved', 'Back');
}

export async function restockPart(qty: string) {
  await openTab('Parts');
  await pressButtons('Restock P');
  await fillFields({Quantity: qty});
  await pressButtons('Save purchase');
}

export async function completeGrinding({
  usesOnePart = false,
  labourCost = '',
} = {}) {
  await openTool();
  await pressButtons('New order');
  await chooseOption('Grinding');
  await fillFields({'Labour cost': labourCost});
  if (usesOnePart) {
    await pressButtons('Add part');
    await chooseOption('P');
  }
  await pressButtons(
    'Save order',
    'Complete',
    'Complete order',
    'Back',
    'Back',
  );
}

// These leave the tabs.

export async function openTool() {
  await openTab('Tools');
  await pressButtons('T1');
}

export async function openSignals() {
  await openTab('Overview');
  await pressButtons(/^Signals/);
}
