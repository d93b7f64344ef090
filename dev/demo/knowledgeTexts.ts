import type { CreateKnowledgeItemInput } from '@/services/api';

type Content = Omit<CreateKnowledgeItemInput, 'clientId'>;

export const instructions = {
  welcome: {
    iconName: 'wavingHand',
    isSafety: false,
    title: { en: 'Welcome to De Linde', nl: 'Welkom bij De Linde', uk: 'Ласкаво просимо до De Linde' },
    body: {
      en: `We grow perennials, herbs and hedging for garden centres, on six hectares. We are glad that you are joining us.
# Three teams
- Propagation sows and takes cuttings. Joost leads it.
- Tunnels pots, spaces and trims. Sanne leads it.
- Dispatch picks, labels and loads. Femke leads it.
# How we work
Ask when you are not sure. Nobody minds a question, and a plant in the wrong place is hard to find again.`,
      nl: `Op zes hectare kweken we vaste planten, kruiden en hagen voor tuincentra. Fijn dat je erbij komt.
# Drie teams
- Vermeerdering zaait en stekt, onder leiding van Joost.
- Tunnels pot op, zet uit en snoeit, onder leiding van Sanne.
- Expeditie raapt, labelt en laadt, onder leiding van Femke.
# Zo werken we
Vraag het als je twijfelt. Een plant op de verkeerde plek vind je moeilijk terug.`,
      uk: `На шести гектарах ми вирощуємо багаторічники, трави та живоплоти для садових центрів. Раді, що ви з нами.
# Три команди
- Розмноження сіє та живцює. Керівник: Йост.
- Тунелі пересаджують, розставляють і стрижуть. Керівник: Санне.
- Відвантаження збирає, маркує та вантажить. Керівник: Фемке.
# Як ми працюємо
Якщо не впевнені, запитайте. Рослину не на своєму місці важко знайти.`,
    },
  },
  firstDay: {
    iconName: 'clipboard',
    isSafety: false,
    title: { en: 'Your first day', uk: 'Ваш перший день' },
    body: {
      en: `Come to the canteen at 06:45. Your supervisor meets you there.
# Bring
- Your passport or identity card
- Lunch and a water bottle
- Clothes that may get dirty, and a raincoat
# We give you
- Safety shoes and gloves
- A locker key`,
      uk: `Приходьте до їдальні о 06:45. Там вас зустріне керівник.
# Візьміть із собою
- Паспорт або посвідчення особи
- Обід і пляшку води
- Робочий одяг і дощовик
# Ми видаємо
- Захисне взуття та рукавиці
- Ключ від шафки`,
    },
  },
  hours: {
    iconName: 'alarmClock',
    isSafety: false,
    title: { en: 'Hours, breaks and calling in sick' },
    body: {
      en: `We work from 07:00 to 15:30. In spring, days can be longer: the extra time comes back as time off in lieu.
# Clocking
1. Scan the code at the gate when you arrive.
2. Scan it again when you leave.
3. Forgot? Tell your supervisor the same day.
# If you are ill
Phone your supervisor before 06:30. A message is not enough.`,
    },
  },
  emergency: {
    iconName: 'fireExtinguisher',
    isSafety: true,
    title: { en: 'Fire, accidents and first aid', pl: 'Pożar, wypadki i pierwsza pomoc' },
    body: {
      en: `! When a life is in danger, call 112 first. Then call your supervisor.
# When the alarm sounds
1. Stop your machine and leave your things.
2. Walk to the meeting point by the main gate.
3. Stay there until your name has been called.
# First aid
Kits hang in the canteen, the potting shed and the dispatch hall. The defibrillator is beside the office door.`,
      pl: `! Gdy zagrożone jest życie, najpierw dzwoń pod 112. Potem do kierownika.
# Gdy słychać alarm
1. Zatrzymaj maszynę i zostaw swoje rzeczy.
2. Idź do punktu zbiórki przy głównej bramie.
3. Zostań tam, aż usłyszysz swoje nazwisko.
# Pierwsza pomoc
Apteczki wiszą w stołówce, doniczkarni i hali wysyłek. Defibrylator jest przy drzwiach biura.`,
    },
  },
  lifting: {
    iconName: 'parcel',
    isSafety: true,
    title: { en: 'Lifting trays and trolleys', es: 'Levantar bandejas y mover carros' },
    body: {
      en: `# Lifting
- Bend your knees and keep the tray close to your body.
- Turn with your feet, not your back.
- Lift anything over 23 kg with a colleague.
# Trolleys
- Push, and keep your hands inside the posts.
- Load heavy plants on the bottom shelves.
! Never try to catch a falling trolley. Step away.`,
      es: `# Al levantar
- Dobla las rodillas y lleva la bandeja cerca del cuerpo.
- Gira con los pies, no con la espalda.
- Levanta entre dos lo que pese más de 23 kg.
# Carros
- Empuja, con las manos por dentro de los postes.
- Carga las plantas pesadas en las baldas de abajo.
! Nunca intentes sujetar un carro que cae. Apártate.`,
    },
  },
  hygiene: {
    iconName: 'broom',
    isSafety: false,
    title: { en: 'Keeping plants healthy' },
    body: {
      en: `Most diseases travel on shoes, hands and blades.
# Every day
- Step on the disinfection mat at each door.
- Dip your secateurs between batches.
- Put dead plants in the red bins, never on the path.
# See something odd?
Scan the batch and add a photo. Don't move the plants.`,
    },
  },
  trimmers: {
    iconName: 'scissors',
    isSafety: true,
    title: { en: 'Safe use of hedge trimmers', pl: 'Bezpieczna praca nożycami do żywopłotu' },
    body: {
      en: `! Take the battery out before you touch the blade, even to pull out one twig.
# Before you start
- Wear eye protection, ear defenders and gloves.
- Check that the blade stops when you let go of either handle.
# While you trim
1. Keep both hands on the handles.
2. Keep colleagues 3 metres away.
3. Never cut above your shoulders.
# Afterwards
Put the cover on the blade and the battery on its charger.`,
      pl: `! Wyjmij akumulator, zanim dotkniesz ostrza, nawet żeby wyciągnąć jedną gałązkę.
# Przed pracą
- Załóż okulary ochronne, nauszniki i rękawice.
- Sprawdź, czy ostrze staje po puszczeniu uchwytu.
# Podczas cięcia
1. Trzymaj obie ręce na uchwytach.
2. Inni muszą stać 3 metry od ciebie.
3. Nigdy nie tnij powyżej ramion.
# Po pracy
Załóż osłonę na ostrze i odłóż akumulator do ładowarki.`,
    },
  },
  pottingMachine: {
    iconName: 'pottedPlant',
    isSafety: true,
    title: { en: 'Working at the potting machine' },
    body: {
      en: `! Never reach past the guard while the belt moves.
# Before you start
- Find the two red stop buttons.
- Tie back long hair, and take off scarves and cords.
# When a pot jams
1. Press the stop button.
2. Call the machine operator.`,
    },
  },
  cropProtection: {
    iconName: 'testTube',
    isSafety: true,
    title: { en: 'Crop protection and restricted entry' },
    body: {
      en: `! Stay out of a tunnel with a yellow sign until the time on the sign has passed.
# After spraying
- The app shows restricted entry on the location and on your job.
- Wear gloves and long sleeves in a crop that was sprayed this week.
- Wash your hands before you eat or smoke.
# If you feel unwell
Go outside, tell a colleague and call your supervisor.`,
    },
  },
  heat: {
    iconName: 'sun',
    isSafety: true,
    title: { en: 'Working in heat', ro: 'Munca pe caniculă' },
    body: {
      en: `A tunnel can be 15 degrees warmer than outside.
# Above 28 °C
- Drink a cup of water every 20 minutes.
- Rest in the shade for 10 minutes each hour.
! Dizzy, sick or confused? Stop, get into the shade and call for help.`,
      ro: `În solar poate fi cu 15 grade mai cald decât afară.
# Peste 28 °C
- Bea un pahar de apă la fiecare 20 de minute.
- Odihnește-te la umbră 10 minute pe oră.
! Amețeală, greață sau confuzie? Oprește-te, mergi la umbră și cere ajutor.`,
    },
  },
  watering: {
    iconName: 'droplet',
    isSafety: false,
    title: { en: 'Watering by hand' },
    body: {
      en: `Lift a pot before you water: a light pot is a dry pot.
# How
1. Start with the edge rows, which dry first.
2. Water the compost, not the leaves.
3. Hang the hose up, so that the nozzle stays off the ground.
# Keep drier
- Lavender, rosemary and thyme
- Anything potted in the last three days`,
    },
  },
} satisfies Record<string, Content>;

export const pottingMachineRevision = {
  changeNote: 'Lock the main switch before clearing a jam.',
  body: {
    en: `${instructions.pottingMachine.body.en}
3. The operator locks the main switch and keeps the key.
4. Clear the jam only after that.`,
  },
};
