export const onboarding = {
  step: 'Step {{number}} of {{total}}',
  currencyExample: 'Amounts will look like {{amount}}.',
  connectingTitle: 'Needs connection',
  connectingMessage: 'This phone has to reach your account once before it can work without signal.',
  units: {
    title: 'Your money and distance',
    message: "We guessed these from your phone. Change them if they're wrong.",
  },
  platforms: {
    title: 'Where do you work?',
    message: "Pick every platform you use. They're only labels: nothing links to your accounts.",
    otherLabel: 'Another platform',
    otherPlaceholder: 'Name',
    required: 'Pick or add at least one platform.',
  },
  vehicle: {
    title: 'What do you drive or ride?',
    message: 'Optional. You can add a vehicle later, or work without one.',
    name: 'Vehicle name',
    namePlaceholder: 'Prius, scooter, bike',
    nameRequired: 'Name the vehicle this reading belongs to.',
    odometer: 'Odometer now',
    finish: 'Finish',
  },
} as const;

export const defaultCategories = {
  fuel: 'Fuel',
  charging: 'Charging',
  food: 'Food',
  tolls: 'Tolls',
  parking: 'Parking',
  maintenance: 'Maintenance',
  phone: 'Phone',
  insurance: 'Insurance',
  fees: 'Fees',
  other: 'Other',
} as const;
