export const tracking = {
  routeMap: 'Map of your route',
  useOdometer: 'Use odometer instead',
  requestFailed: "Your phone couldn't ask for location just now. Try again, or use the odometer.",
  notification: {
    title: 'Recording your shift',
    body: 'Roadtally measures your distance until you end the shift.',
  },
  gap: 'No GPS for {{duration}} of this shift, so some distance may be missing.',
  signal: {
    searching: 'Looking for GPS…',
    receiving: 'Recording by GPS',
    lost: 'Not receiving GPS',
  },
  explanation: {
    title: 'Allow location for your shifts',
    message:
      'Roadtally uses your location to record distance and route while a GPS shift is open, even with the screen locked or another app in front. It stops when you end the shift.',
    instruction: 'When your phone asks, keep precise location on and choose "Always" or "Allow all the time".',
  },
  problems: {
    servicesOff: {
      title: 'Location is switched off',
      message: "GPS can't measure your distance. Switch Location on in your phone's settings.",
    },
    denied: {
      title: "Roadtally can't use your location",
      message: 'To measure by GPS, set Location to "Always" or "Allow all the time" in your phone\'s settings.',
    },
    approximate: {
      title: 'Precise location is off',
      message:
        "Approximate location is too rough to measure distance. Turn on precise location in your phone's settings.",
    },
    whileUsing: {
      title: 'Location works only while the app is open',
      message:
        'Distance can be missed when the screen is locked. Set Location to "Always" or "Allow all the time" in your phone\'s settings.',
    },
    noSignal: {
      title: 'No usable GPS signal',
      message: 'This is common indoors and in tunnels. When the signal returns, the gap counts as a straight line.',
    },
  },
  otherPhone: {
    title: "This phone isn't recording",
    message:
      'Only the phone that started this shift records it. Its distance shows once the shift ends and that phone syncs.',
  },
} as const;
