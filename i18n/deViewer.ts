export const GERMAN_VIEWER_MESSAGES: Record<string, string> = {
  'viewer.exit': 'Ansicht verlassen',
  'viewer.hintTitle': 'Hier ist der Ausgang versteckt',
  'viewer.hintBody':
    'Halte diese Ecke {count, plural, one {# Sekunde} other {# Sekunden}} gedrückt und gib dann deine PIN ein.',
  'viewer.hintKiosk':
    '{type, select, appPinning {Die App-Fixierung} other {Geführter Zugriff}} hält dein Kind in der App. Mehr dazu unter „Eltern“.',
  'viewer.hintDismiss': 'Verstanden',
  'viewer.slides': 'Fotos und Videos',
  'viewer.slide':
    '{type, select, video {Video} other {Foto}} {position, number}',
  'viewer.thumbnail':
    '{type, select, video {Video} other {Foto}} {position, number} anzeigen',
  'viewer.play': 'Abspielen',
  'viewer.pause': 'Anhalten',
  'viewer.mute': 'Ton ausschalten',
  'viewer.unmute': 'Ton einschalten',
  'viewer.scrubber': 'Position im Video',
  'viewer.startSlideshow': 'Diashow starten',
  'viewer.pauseSlideshow': 'Diashow anhalten',
  'viewer.remainingTime':
    'Noch {count, plural, one {# Minute} other {# Minuten}}',
  'viewer.downloading': 'Wird aus iCloud geladen',
  'viewer.waitingForWifi': 'Im WLAN verfügbar',
  'viewer.failed': 'Laden hat nicht geklappt',
  'viewer.swipeOn': 'Wische zum nächsten Bild.',
  'viewer.empty': 'Hier ist noch nichts –\nfrag deine Eltern',
  'viewer.queryFailed': 'Die Fotos ließen sich gerade nicht öffnen.',
  'viewer.timeUpTitle': 'Die Zeit ist um',
  'viewer.timeUpBody': 'Die Eule ruht sich aus.\nBis zum nächsten Mal!',
  'viewer.moreTime': 'Mehr Zeit',

  'extensionPicker.title': 'Wie viel Zeit noch?',
  'extensionPicker.confirm': 'Weiterschauen',
};
