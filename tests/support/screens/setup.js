require('expo-router/testing-library');
