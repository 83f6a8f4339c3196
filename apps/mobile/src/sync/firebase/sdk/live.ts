import 'firebase/firestore';
