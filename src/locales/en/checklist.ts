import { tradeSteps } from './tradeSteps';

export const checklist = {
  title: 'Checklist',
  views: { steps: 'Steps', suppliers: 'Suppliers ({{count}})' },
  progress: '{{doneCount}} of {{stepCount}}',
  progressLabel: 'Steps done',
  next: 'Next: {{step}}',
  allDone: 'All done. Best of luck for the opening!',
  ready: 'Ready to open',
  clear: 'Clear all ticks',
  cleared: 'Ticks cleared',
  undo: 'Undo',
  licenceNote:
    'Licences and fees differ by state and town, and rules change. Confirm them at your municipal office before you pay anyone.',
  phases: {
    research: 'Before you spend',
    premises: 'Fix the place',
    registration: 'Licences and papers',
    fitOut: 'Set up',
    opening: 'Open',
  },
  tradeSteps,
  tradeHints: {
    equipment: 'Get three quotes, and ask about used ones.',
    supplies: 'Keep a second source in hand.',
    launch: 'Ask each early customer how they heard of you.',
  },
  steps: {
    countCrowd: {
      title: 'Count the crowd at the spot',
      hint: 'Morning and evening, on a weekday and a Sunday.',
    },
    visitCompetitors: {
      title: 'Visit your competitors as a customer',
      hint: 'Note their prices and rush hours. Many are not on the map.',
    },
    checkBudget: {
      title: 'Put real quotes into your money plan',
      hint: 'Keep a few months of shop and home costs aside.',
    },
    choosePitch: {
      title: 'Choose a pitch where vending is allowed',
      hint: 'Ask the town body about vending zones, and neighbours about fees.',
    },
    arrangeStorage: {
      title: 'Arrange water, light and night storage',
      hint: 'A nearby shop may let you use theirs.',
    },
    askLandlord: {
      title: 'Check that you may work from home',
      hint: 'Ask your landlord or housing society.',
    },
    prepareWorkspace: {
      title: 'Set aside a clean work area',
      hint: 'Keep stock and tools apart from the household’s.',
    },
    compareRents: {
      title: 'Compare at least three vacant places',
      hint: 'Ask why the last tenant left.',
    },
    checkUtilities: {
      title: 'Check power, water and permitted use',
      hint: 'See the ownership papers, and any unpaid bills.',
    },
    signAgreement: {
      title: 'Sign a written rent agreement',
      hint: 'Cover the deposit, lock-in, yearly rise and notice period.',
    },
    fssai: {
      title: 'Register with FSSAI',
      hint: 'Needed to sell food. Registration covers sales up to ₹1.5 crore a year, and a registered street vendor already counts as registered.',
    },
    drug: {
      title: 'Get a retail drug licence',
      hint: 'You need a registered pharmacist, a fridge and the minimum floor area.',
    },
    trade: {
      title: 'Get a trade or health licence',
      hint: 'From your municipality or panchayat.',
    },
    vending: {
      title: 'Apply for a vending certificate',
      hint: 'From the Town Vending Committee.',
    },
    weights: {
      title: 'Get your scales verified and stamped',
      hint: 'By the state’s weights and measures office.',
    },
    clinical: {
      title: 'Register as a clinical establishment',
      hint: 'You also need a biomedical waste authorisation.',
    },
    fire: {
      title: 'Ask whether you need a fire clearance',
      hint: 'It depends on your size, seating and state.',
    },
    shopAct: {
      title: 'Register under the Shops and Establishments Act',
      hint: 'Some states want it within 30 days of opening, even with no staff.',
    },
    gst: {
      title: 'Check whether you need GST',
      hint: 'Usually above ₹40 lakh of yearly sales for goods, or ₹20 lakh for services. Some states set lower limits.',
    },
    udyam: {
      title: 'Register on Udyam',
      hint: 'Optional and online. Lenders often ask for it.',
    },
    bankAccount: {
      title: 'Open a separate bank account',
      hint: 'Ask the branch about the loan schemes in your money plan.',
    },
    hireStaff: {
      title: 'Hire and train your staff',
      hint: 'Check their ID, and your state’s minimum wage.',
    },
    signboard: {
      title: 'Put up your name and prices',
      hint: 'Use the local language too.',
    },
    payments: {
      title: 'Set up UPI payments',
      hint: 'Test the QR code, and keep change ready.',
    },
    keepAccounts: {
      title: 'Write down each day’s sales and costs',
      hint: 'After a month, compare them with your money plan.',
    },
  },
  suppliers: {
    map: 'Map of suppliers',
    unnamed: 'Unnamed supplier',
    note: 'These are wholesalers and markets on the map that look right for this trade. Ask what they stock before you go.',
    emptyTitle: 'No suppliers mapped nearby',
    emptyMessage:
      'The map shows none for this trade around your pin, but most wholesalers are not mapped. Ask a shop in the same trade where it buys, or scan a wider area.',
  },
} as const;
