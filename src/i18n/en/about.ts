export const about = {
  about: {
    title: 'About and limits',
    limits: {
      heading: 'Limits',
      car: { title: 'Your car', text: 'It doesn’t know how dirty it is, what paint it has or where it’s parked.' },
      air: {
        title: 'Pollen, dust and road salt',
        text: 'It can’t see these, and they dirty a car on dry days too.',
      },
      rules: {
        title: 'Opening hours and local rules',
        text: 'It doesn’t know when a car wash is open, or whether washing at home is allowed where you live.',
      },
      dirt: {
        title: 'Dirt that can’t wait',
        text: 'Rinse off bird droppings, sap and bugs right away, whatever the advice.',
      },
    },
    rules: {
      heading: 'How the advice is decided',
      daylight: {
        title: 'Daylight',
        text: 'The whole wash must fit between sunrise and {{margin}} before sunset, and in your free hours if you set them.',
      },
      rain: {
        title: 'Rain and snow',
        text: 'No wash in an hour with a chance of {{chance}} or more, or with {{amount}} or more.',
      },
      cold: {
        title: 'Cold',
        text: 'No wash below {{home}} at home, or below {{carwash}} at a car wash. Below {{chilly}} a wash at home is “Workable”, not “Good”.',
      },
      wind: { title: 'Wind', text: 'No wash at home in gusts of {{speed}} or more.' },
      heat: {
        title: 'Heat and sun',
        text: 'A wash at home is only “Workable” from {{temperature}} with under {{cloud}} cloud and a UV index of {{uv}} or more, or from {{extreme}} in any sky.',
      },
      outlook: {
        title: 'After the wash',
        text: 'The next {{hours}} hours are dry with under {{dryChance}} in every hour and under {{dryAmount}} in all. Rain is likely from {{wetChance}} or {{wetAmount}}, and then the answer is not to wash. Anything else, or a forecast that ends too soon, is uncertain.',
      },
      strategy: {
        title: 'Best or Soonest',
        text: 'Best picks the earliest window with the least heat and cold, and waits out a morning shower. Soonest picks the first one that works today.',
      },
    },
    privacy: {
      heading: 'Privacy',
      device: {
        title: 'No account, tracking or history',
        text: 'The app has no servers. Your settings, place and purchase stay on this phone, and so does what you search for.',
      },
      weather: {
        title: 'The weather service',
        text: 'WeatherAPI.com, or MET Norway as the backup, gets your place’s coordinates rounded to about 1 km and sees your IP address. MET Norway logs both.',
      },
      ads: {
        title: 'The banner',
        text: 'Until you remove ads, Google’s ad network sees your IP address, device details and taps on the banner. The ads aren’t personalised, and the app gives it no location or advertising ID.',
      },
      store: {
        title: 'The app store',
        text: 'Apple or Google gives the price, takes the payment and confirms the purchase.',
      },
    },
    disclaimer: {
      heading: 'For information only',
      text: 'Forecasts are general information and may be wrong. They are no basis for decisions about safety.',
    },
    credits: {
      heading: 'Credits',
      weatherApi: { title: 'Powered by WeatherAPI.com', text: 'Forecasts' },
      metNorway: { title: 'Based on data from MET Norway', text: 'Backup forecasts, CC BY 4.0' },
      geoNames: { title: 'Places from GeoNames', text: 'Place names and time zones, CC BY 4.0' },
    },
    version: 'Car Wash Weather Planner {{version}}',
  },
} as const;
