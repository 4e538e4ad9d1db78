import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Ajustes',
  sections: {
    display: 'Pantalla',
    navigation: 'Orientación',
  },
  themes: {
    dark: 'Oscuro',
    light: 'Claro',
    night: 'Rojo noche',
  },
  language: 'Idioma',
  units: {
    title: 'Unidades',
    metric: 'Métricas',
    metricDescription: 'Metros y kilómetros',
    imperial: 'Imperiales',
    imperialDescription: 'Pies y millas',
  },
  north: {
    title: 'Norte',
    true: 'Verdadero',
    trueDescription: 'El norte de los mapas',
    magnetic: 'Magnético',
    magneticDescription: 'El que señala una aguja imantada',
  },
  refresh: {
    title: 'Actualizar ubicación',
    auto: 'Automático',
    autoDescription: 'Más rápido al moverte, más lento al parar',
    fixed: 'Intervalo fijo',
    every: 'Cada {{interval}}',
    intervalLabel: 'Intervalo en segundos',
    intervalRange: 'Escribe un número entero de {{minimum}} a {{maximum}}.',
  },
  haptics: 'Vibración',
};
