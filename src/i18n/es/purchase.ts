export const purchase = {
  buy: 'Comprar Pro',
  restore: 'Restaurar compra',
  oneTime: 'Pago único, sin suscripción',
  oneTimePrice: 'Pago único de {{price}}, sin suscripción',
  contactingStore: 'Conectando con la tienda',
  tierLabel: 'Tu versión',
  tiers: {
    free: 'Gratuita',
    pro: 'Pro',
  },
  showBenefits: 'Qué añade Pro',
  headline: 'Termina cada charla a tiempo',
  reasons: {
    talkLimit:
      'La versión gratuita admite {{maxTalkCount}} charlas. Archiva o elimina una, o consigue Pro.',
    sectionLimit: 'En la versión gratuita, una charla tiene hasta {{maxSectionCount}} secciones.',
    historyLimit:
      'La versión gratuita muestra tus {{maxVisibleResultCount}} últimos resultados. Los anteriores se conservan y Pro los muestra todos.',
    sectionDetails: 'Los ponentes, las diapositivas y las tarjetas de apoyo son parte de Pro.',
    customZones: 'Las zonas personalizadas son parte de Pro.',
    smartFit: 'Smart Fit es parte de Pro.',
    recovery: 'Los planes de recuperación son parte de Pro.',
    adjustTarget: 'Cambiar el tiempo durante una charla es parte de Pro.',
    outlineImport: 'Importar esquemas es parte de Pro.',
    fullCoach: 'Los consejos avanzados son parte de Pro.',
    statistics: 'Las estadísticas son parte de Pro.',
    reports: 'Los informes CSV y PDF son parte de Pro.',
    advancedWatchControls: 'Los controles avanzados del reloj son parte de Pro.',
  },
  benefits: {
    talks: {
      title: 'Más charlas',
      description:
        '{{maxTalkCount}} charlas de hasta {{maxSectionCount}} secciones e importación de esquemas',
    },
    timing: {
      title: 'Smart Fit y planes de recuperación',
      description: 'Adapta una charla a otra duración y mira qué recortar si vas con retraso',
    },
    team: {
      title: 'Ponentes, diapositivas y tarjetas',
      description: 'Mira quién sigue, en qué diapositiva y qué decir',
    },
    review: {
      title: 'Consejos avanzados y todo el historial',
      description: 'Todos los resultados, estadísticas e informes CSV y PDF',
    },
    signals: {
      title: 'Zonas propias y controles del reloj',
      description: 'Tus colores y vibraciones, con +1 min y Saltar en la muñeca',
    },
  },
  unlocked: {
    title: 'Pro está activado',
    message: 'Gracias. Ya tienes todas las funciones Pro, también sin conexión.',
  },
  code: {
    label: 'Código de restauración',
    note: 'Guarda este código en un lugar seguro. Lo necesitas para tener Pro en otro teléfono o tras reinstalar.',
    hint: 'Está en Ajustes, en el teléfono donde compraste Pro.',
    submit: 'Restaurar',
    copy: 'Copiar código',
    copied: 'Copiado',
    copyFailed: 'No se pudo copiar el código. Anótalo.',
  },
  outcomes: {
    purchased: 'Tu compra de Pro está confirmada.',
    unpaid: 'La compra de este código no se ha pagado.',
    processing:
      'Tu pago se está procesando. Pro se activará al confirmarse; no hace falta pagar de nuevo.',
    refused: 'El pago fue rechazado. No se te ha cobrado nada.',
    expired: 'La página de pago caducó. No se te ha cobrado nada.',
    revoked: 'Esta compra se reembolsó y ya no activa Pro.',
    unknownToken: 'Ninguna compra coincide con este código. Comprueba que esté completo.',
    storeUnavailable: 'Tienda no disponible, inténtalo más tarde',
    storageFailed:
      'No se pudo leer o guardar la compra en este teléfono. Revisa el espacio libre e inténtalo de nuevo. No pagarás dos veces.',
    noToken: 'Escribe tu código de restauración.',
  },
};
